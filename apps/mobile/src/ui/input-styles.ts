import { themedStyles } from './theme';
import { fonts, radius, space } from './tokens';

/** Below 16, Safari on a phone zooms the page when a field takes the focus. */
export const inputType = { fontFamily: fonts.regular, fontSize: 16 } as const;

export const useInputStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  focused: {
    borderColor: palette.text,
    outlineColor: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.tones.danger.text, outlineColor: palette.tones.danger.text },
  locked: { backgroundColor: palette.fill },
  input: {
    ...inputType,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: palette.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
}));
