/** Android selects a custom font by family name alone, so each weight is its own family. */
export const FONT_FAMILIES = {
  serif: 'Fraunces-Bold',
  sans: 'PlusJakartaSans-Regular',
  'sans-medium': 'PlusJakartaSans-Medium',
  'sans-semibold': 'PlusJakartaSans-SemiBold',
  'sans-bold': 'PlusJakartaSans-Bold',
};

/** Font size and line height. */
export const FONT_SIZES = {
  timer: ['44px', '52px'],
  display: ['36px', '42px'],
  title: ['30px', '37px'],
  headline: ['23px', '29px'],
  section: ['19px', '25px'],
  card: ['16px', '21px'],
  body: ['15px', '21px'],
  caption: ['13px', '18px'],
  label: ['12px', '16px'],
  tab: ['11px', '14px'],
  // No line height: iOS misaligns the text of a single-line input that has one.
  input: '15px',
};

/** The font scale limit of headers and floating buttons, which stay on screen and take room from the content. */
export const MAX_PINNED_FONT_SCALE = 1.4;
