import { NavigationContainer } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { BackHandler } from "react-native";

import { ErrorBoundary } from "@/components/app/ErrorBoundary";
import { Button } from "@/components/ui/Button";
import { PagedList } from "@/components/ui/PagedList";
import { PhotoViewer } from "@/components/ui/PhotoViewer";
import { ReasonSheet } from "@/components/ui/ReasonSheet";
import { Row } from "@/components/ui/Row";
import { SelectField } from "@/components/ui/SelectField";
import { Text } from "@/components/ui/Text";
import type { QueryState } from "@/hooks/queries/query-state";
import { ApiError } from "@/services/api/api-error";

const TWO_HOURS_MS = 2 * 60 * 60_000;

function pressButton(name: string) {
  fireEvent.press(screen.getByRole("button", { name }));
}

afterEach(() => jest.restoreAllMocks());

test("a loading button hides its label under the spinner", () => {
  render(<Button isLoading label="Send" onPress={jest.fn()} />);

  expect(screen.getByText("Send")).not.toBeVisible();
});

describe("PagedList", () => {
  const serverError = new ApiError({ status: 500, code: "server_error" });

  async function renderList(state: Partial<QueryState<string[]>>, onClearFilters?: () => void) {
    const query = {
      data: undefined,
      error: null,
      fetchStatus: "idle" as const,
      dataUpdatedAt: Date.now() - TWO_HOURS_MS,
      refetch: jest.fn(),
      fetchNextPage: jest.fn(),
      ...state,
    };
    render(
      <PagedList
        query={query}
        items={query.data}
        getKey={(title) => title}
        renderItem={(title) => <Row title={title} />}
        empty={{ icon: "inbox", title: "No tasks" }}
        onClearFilters={onClearFilters}
      />,
      { wrapper: NavigationContainer },
    );
    await act(async () => {});
    return query;
  }

  beforeEach(() => onlineManager.setOnline(true));

  test("shows a skeleton while loading", async () => {
    await renderList({ fetchStatus: "fetching" });
    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("shows the empty message for no rows", async () => {
    await renderList({ data: [] });
    expect(screen.getByText("No tasks")).toBeOnTheScreen();
  });

  test("shows no match for no rows under a filter", async () => {
    await renderList({ data: [] }, jest.fn());
    expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
  });

  test("never shows the empty message for an error", async () => {
    await renderList({ error: serverError });
    expect(screen.getByText("Could not load this")).toBeOnTheScreen();
    expect(screen.queryByText("No tasks")).toBeNull();
  });

  test("refetches on Retry", async () => {
    const query = await renderList({ error: serverError });
    pressButton("Retry");
    expect(query.refetch).toHaveBeenCalledTimes(1);
  });

  test("keeps cached rows offline, with their age", async () => {
    onlineManager.setOnline(false);
    await renderList({ data: ["Drain wall"] });
    expect(screen.getByText("Drain wall")).toBeOnTheScreen();
    expect(screen.getByText("Offline · updated 2 hours ago")).toBeOnTheScreen();
  });

  test("hides cached rows when access is denied", async () => {
    const error = new ApiError({ status: 403, code: "access_denied" });
    await renderList({ data: ["Drain wall"], error });
    expect(screen.getByText("Access denied")).toBeOnTheScreen();
    expect(screen.queryByText("Drain wall")).toBeNull();
  });

  test("requests a failed next page only on Retry", async () => {
    const query = await renderList({
      data: ["Drain wall"],
      error: serverError,
      hasNextPage: true,
      isFetchNextPageError: true,
    });
    pressButton("Retry");
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });
});

describe("ReasonSheet", () => {
  function renderSheet() {
    const props: ComponentProps<typeof ReasonSheet> = {
      isOpen: true,
      title: "Return for correction",
      confirmLabel: "Return",
      onClose: jest.fn(),
      onConfirm: jest.fn(),
    };
    render(<ReasonSheet {...props} />);
    return props;
  }

  test.each([
    ["whitespace", " \n ", "This is required."],
    ["501 characters", "x".repeat(501), "Use 500 characters or fewer."],
  ])("refuses %s", (_description, text, expectedMessage) => {
    const { onConfirm } = renderSheet();
    fireEvent.changeText(screen.getByLabelText("Reason"), text);
    pressButton("Return");
    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test("confirms with the trimmed text", () => {
    const { onConfirm } = renderSheet();
    fireEvent.changeText(screen.getByLabelText("Reason"), " Show the wall. ");
    pressButton("Return");
    expect(onConfirm).toHaveBeenCalledWith("Show the wall.");
  });

  test("keeps the text after a dismissal", () => {
    const props = renderSheet();
    fireEvent.changeText(screen.getByLabelText("Reason"), "Show the wall.");
    screen.rerender(<ReasonSheet {...props} isOpen={false} />);
    screen.rerender(<ReasonSheet {...props} />);
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Show the wall.");
  });

  test("closes on the Android back button and consumes the press", () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const { onClose } = renderSheet();
    const [, handleBackPress] = addListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test("SelectField finds an option past the visible ones by Bangla digits", () => {
  const options = Array.from({ length: 80 }, (_, index) => ({
    value: `ward-${index}`,
    label: `Ward ${index}`,
  }));
  const onChange = jest.fn();
  render(<SelectField label="Site" options={options} value={null} onChange={onChange} />);
  pressButton("Site: Choose");
  fireEvent.changeText(screen.getByLabelText("Search"), "৭৫");
  fireEvent.press(screen.getByRole("radio"));
  expect(onChange).toHaveBeenCalledWith("ward-75");
});

test("Button ignores a press while loading", () => {
  const onPress = jest.fn();
  render(<Button label="Send" isLoading onPress={onPress} />);
  pressButton("Send");
  expect(onPress).not.toHaveBeenCalled();
});

test("PhotoViewer shows the overlay of the next photo", () => {
  const photos = ["Before", "After"].map((name) => ({
    source: `file:///${name}.jpg`,
    overlay: <Text>{name}</Text>,
  }));
  render(<PhotoViewer photos={photos} onClose={jest.fn()} />);
  pressButton("Next photo");
  expect(screen.getByText("After")).toBeOnTheScreen();
});

describe("ErrorBoundary", () => {
  const renderError = new Error("render failed");

  function FailingChild(): never {
    throw renderError;
  }

  beforeEach(() => jest.spyOn(console, "error").mockImplementation());

  test("reports a render error", () => {
    const onError = jest.fn();
    render(
      <ErrorBoundary onError={onError}>
        <FailingChild />
      </ErrorBoundary>,
    );
    expect(onError).toHaveBeenCalledWith(renderError);
  });

  test("renders its children again on Retry", () => {
    render(
      <ErrorBoundary onError={jest.fn()}>
        <FailingChild />
      </ErrorBoundary>,
    );
    screen.rerender(
      <ErrorBoundary onError={jest.fn()}>
        <Text>Recovered</Text>
      </ErrorBoundary>,
    );
    pressButton("Retry");
    expect(screen.getByText("Recovered")).toBeOnTheScreen();
  });
});
