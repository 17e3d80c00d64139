import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { colors } from '../constants/colors';
import { MAX_FONT_SCALE, fonts } from '../constants/fonts';
import { isRtl, radii, sizes, spacing } from '../constants/layout';
import { Caption, SectionLabel } from './AppText';
import { Icon } from './Icon';
import { InsideSheetContext } from './Sheet';

/** Props for common kinds of input: `<TextField {...inputKinds.email} />`. */
export const inputKinds = {
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    isLeftToRight: true,
  },
  phone: { inputMode: 'tel', isLeftToRight: true },
  decimal: { inputMode: 'decimal', isLeftToRight: true },
  integer: { inputMode: 'numeric', isLeftToRight: true },
};

/** A labelled input with its `error` or `hint` below. With `isLabelHidden`, `label` is only announced. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  trailing,
  isLeftToRight = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(InsideSheetContext)
    ? BottomSheetTextInput
    : TextInput;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <SectionLabel aria-hidden>{label}</SectionLabel>}
      <View
        style={[
          styles.frame,
          multiline && styles.multilineFrame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} color={colors.goldOnLight} />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline={multiline}
          placeholderTextColor={colors.textSecondary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline && styles.multilineInput,
            isLeftToRight && styles.leftToRight,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Caption role="alert" color={colors.error} style={styles.message}>
          {error}
        </Caption>
      ) : null}
      {hint && !error ? <Caption style={styles.message}>{hint}</Caption> : null}
    </View>
  );
}

/**
 * A TextField bound to the value `name` of a Formik `form`. Errors show from the first submit on.
 * After a refused submit the first invalid field, in the order of `form.values`, takes the focus,
 * which scrolls it into view.
 */
export function FormField({ form, name, ref, ...fieldProps }) {
  const { values, errors, isSubmitting, submitCount } = form;
  const { value, error } = form.getFieldMeta(name);
  const isFirstInvalid = Object.keys(values).find(key => errors[key]) === name;
  const handledSubmitCount = useRef(submitCount);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  useEffect(() => {
    if (!isSubmitting && submitCount !== handledSubmitCount.current) {
      handledSubmitCount.current = submitCount;
      if (isFirstInvalid) {
        inputRef.current.focus();
      }
    }
  }, [isFirstInvalid, isSubmitting, submitCount]);

  return (
    <TextField
      ref={inputRef}
      value={value}
      error={submitCount > 0 ? error : undefined}
      onChangeText={text => form.setFieldValue(name, text)}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: 18,
    borderRadius: sizes.input / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smallGap,
  },
  multilineFrame: { borderRadius: radii.card },
  focusedFrame: { borderColor: colors.ink },
  invalidFrame: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.gap,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
    textAlign: isRtl ? 'right' : 'left',
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
  leftToRight: Platform.select({
    android: { direction: 'ltr' },
    default: { writingDirection: 'ltr' },
  }),
  message: { marginHorizontal: 4 },
});
