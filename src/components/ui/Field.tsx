import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_INPUT_LENGTH } from '@/domain/input/inputs';
import { RADIUS } from '@/theme/measures';
import { themedStyles, usePalette } from '@/theme/useTheme';
import { clamp, sum } from '@/utils/numbers';

import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Marks a search field: its label is only spoken, and it can be cleared in one tap. */
  icon?: IconName;
  hideLabel?: boolean;
  /** For links and keys, which autocorrect would spoil. */
  verbatim?: boolean;
  error?: string;
  hint?: string;
  beside?: ReactNode;
}

const MOST_LINES = 3;

/** A one-line field would turn a pasted list's line ends into spaces. In this one, Enter still submits. */
export function listFieldProps(text: string, charactersPerLine = 28): TextInputProps {
  const lines = sum(text.split('\n').map((line) => Math.ceil(line.length / charactersPerLine) || 1));
  return { multiline: true, blurOnSubmit: true, numberOfLines: clamp(lines, 1, MOST_LINES) };
}

export function Field({
  label,
  icon,
  hideLabel,
  verbatim,
  error,
  hint,
  beside,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap={5}>
      {!icon && !hideLabel && <Text voice="control">{label}</Text>}
      <Row gap={8}>
        <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
          {icon && <Icon name={icon} size={18} />}
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            // Just past the longest valid input: a huge paste is refused by its rule, not laid out.
            maxLength={MAX_INPUT_LENGTH + 1}
            autoCapitalize="none"
            autoCorrect={!verbatim}
            autoComplete="off"
            placeholderTextColor={colors.softInk}
            selectionColor={colors.accent}
            {...input}
            onFocus={(event) => {
              setFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              input.onBlur?.(event);
            }}
            style={[
              styles.input,
              input.multiline && (input.blurOnSubmit ? styles.growing : styles.multiline),
            ]}
          />
          {icon && input.value !== '' && (
            <IconButton icon="close" label="Clear text" onPress={() => input.onChangeText('')} />
          )}
        </View>
        {beside}
      </Row>
      {error ? <ErrorText>{error}</ErrorText> : !!hint && <Text voice="note">{hint}</Text>}
    </Column>
  );
}

export function ErrorText({ children }: { children: string }): ReactElement {
  return (
    <Text role="alert" voice="note" color="bad">
      {children}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 13,
    columnGap: 8,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.bad },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 10,
    paddingLeft: 0,
    paddingRight: 4,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A border, unlike padding, keeps half lines from showing as the text scrolls.
  growing: {
    alignSelf: 'center',
    lineHeight: 20,
    paddingVertical: 0,
    borderTopWidth: 13,
    borderBottomWidth: 13,
    borderColor: 'transparent',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
