import { useState } from "react";

import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import { useStrings } from "@/hooks/use-strings";
import { useTheme } from "@/hooks/use-theme";
import { joinMetadata, normalizeSearchText } from "@/utils/text";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** For options that the server searches: reports the text and turns local filtering off. */
  onSearch?: (text: string) => void;
  /** Replaces "Nothing matches", such as while the options load. */
  emptyMessage?: string;
}

const MIN_SEARCHABLE_OPTION_COUNT = 12;
/** The rows are not virtualised; the search field reaches the rest. */
const MAX_VISIBLE_OPTION_COUNT = 50;

function filterOptions<Value>(options: readonly Option<Value>[], searchText: string) {
  const needle = normalizeSearchText(searchText);
  return options.filter(({ label, description }) =>
    normalizeSearchText(joinMetadata(label, description)).includes(needle),
  );
}

function OptionList<Value>({
  options,
  value,
  onSelect,
  onSearch,
  emptyMessage,
}: OptionListProps<Value>) {
  const { common, states } = useStrings();
  const { colors } = useTheme();
  const [searchText, setSearchText] = useState("");
  const matches = onSearch ? options : filterOptions(options, searchText);
  const hasIcons = options.filter((option) => option.icon).length > 1;
  return (
    <>
      {(onSearch || options.length >= MIN_SEARCHABLE_OPTION_COUNT) && (
        <SearchField
          label={common.search}
          value={searchText}
          onChangeText={(text) => {
            setSearchText(text);
            onSearch?.(text);
          }}
        />
      )}
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map((option) => (
          <Row
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={
              hasIcons &&
              option.icon && <IconTile icon={option.icon} tone={option.tone} size={32} />
            }
            trailing={
              option.value === value && (
                <Icon name="check-circle" size={20} color={colors.brandText} />
              )
            }
            onPress={() => onSelect(option.value)}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && <Text color="textMuted">{emptyMessage ?? states.noMatchTitle}</Text>}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Text color="textMuted">{states.searchForMore}</Text>
      )}
    </>
  );
}

export function OptionSheet<Value extends string | null>({
  isOpen,
  onClose,
  title,
  onSelect,
  ...listProps
}: SheetProps & OptionListProps<Value>) {
  function closeSheet() {
    listProps.onSearch?.("");
    onClose();
  }
  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
      <OptionList
        {...listProps}
        onSelect={(value) => {
          closeSheet();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
