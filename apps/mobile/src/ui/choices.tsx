import { Fragment, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Card, Divider, Row } from './layout';
import { CheckRow } from './list-row';
import { Text } from './text';
import { useTheme } from './theme/theme';
import { radius, space } from './theme/tokens';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** The fill when chosen, such as a game's accent. */
  color?: string;
}

export interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <Card flush role="radiogroup" aria-label={label}>
      {options.map((option, position) => (
        <Fragment key={option.value}>
          {position > 0 && <Divider />}
          <CheckRow
            radio
            label={option.label}
            detail={option.detail}
            value={option.value === value}
            onChange={() => onChange(option.value)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

/** One choice among a few. They wrap, or with `scroll` run edge to edge on one line. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoicesProps<Value> & { scroll?: boolean }): ReactElement {
  const { colors } = useTheme();
  const chips = (
    <Row wrap={!scroll} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        const fill = chosen ? (option.color ?? colors.primary) : colors.surface;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={{
              maxWidth: '100%',
              alignItems: 'center',
              justifyContent: 'center',
              paddingHorizontal: 14,
              borderRadius: 22,
              borderWidth: 1,
              borderColor: chosen ? fill : colors.line,
              backgroundColor: fill,
            }}
          >
            <Text variant="label" tone={chosen ? 'onFill' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.lg }}
    >
      {chips}
    </ScrollView>
  );
}

/** Switches between two or three views of one screen. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      wrap
      gap="xxs"
      align="stretch"
      role="radiogroup"
      aria-label={label}
      style={{ backgroundColor: colors.sunken, borderRadius: radius.md, padding: space.xxs }}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              {
                flexGrow: 1,
                justifyContent: 'center',
                paddingHorizontal: space.sm,
                borderRadius: radius.md - space.xxs,
                borderWidth: 1,
                borderColor: 'transparent',
              },
              chosen && { backgroundColor: colors.surface, borderColor: colors.outline },
            ]}
          >
            <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'text' : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
