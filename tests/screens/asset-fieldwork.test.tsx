import { fireEvent, screen } from "@testing-library/react-native";

import { addAssetRoutes, buildAsset } from "@/dev/api-server/routes/assets";
import { buildSurveyTemplate } from "@/dev/api-server/routes/fieldwork-records";
import { createApiServer } from "@/dev/api-server/server";
import { takePhoto, getSentBody } from "@/tests/support/field-forms";
import { STAFF } from "@/tests/support/fieldwork";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import type { User } from "@/types/api";

async function renderAsset(user: Partial<User> = STAFF) {
  const server = createApiServer();
  addAssetRoutes(server.addRoute, [buildAsset()]);
  server.fieldwork.addUpdate({ packageName: null, assetName: "School pump", condition: "poor" });
  server.fieldwork.surveyTemplates.push(buildSurveyTemplate([{ key: "remarks", type: "text" }]));
  await renderApp({
    server,
    user,
    route: { name: "AssetDetail", params: { assetId: "asset-1" } },
  });
  return server;
}

test("sends an update that belongs to the asset and to no task", async () => {
  const server = await renderAsset();
  await pressButton("Add field update");
  await takePhoto();

  await pressButton("Submit update");

  expect(await getSentBody(server, "POST /updates")).toMatchObject({
    assetId: "asset-1",
    taskId: null,
  });
});

test("sends a survey that is chosen there", async () => {
  const server = await renderAsset();
  await pressButton("Fill in a survey");
  fireEvent.press(await screen.findByRole("radio", { name: /Tubewell inspection/ }));

  await pressButton("Submit survey");

  expect(await getSentBody(server, "POST /survey-responses")).toMatchObject({
    assetId: "asset-1",
    templateId: "template-1",
  });
});

test("shows an auditor past updates and no write control", async () => {
  await renderAsset({ ...STAFF, role: "manager", isReadOnly: true });

  expect(await screen.findByText("School pump · Poor")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Add field update|Fill in a survey/ })).toBeNull();
});

test("requests no updates for the staff of another agency", async () => {
  const server = await renderAsset({ ...STAFF, agencyId: "south" });

  await screen.findByText("School pump");
  expect(server.getRequests("GET /updates")).toEqual([]);
});
