import { Platform } from 'react-native';
import { brand, radius, space } from '@knotyard/contract/tokens';
import { fontFamilies, themedStyles, typeStyle } from '../../styles/theme';

const CODE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 14,
};
const MAJOR_HEADING = typeStyle('section');
const MINOR_HEADING = typeStyle('rowTitle');

// The library hands each node's text styles down by these names.
export const useStyles = themedStyles(colors => {
  const link = { color: colors.link, textDecorationLine: 'underline' } as const;
  return {
    body: { ...typeStyle('reading'), color: colors.ink, gap: space.sm },
    paragraph: {},
    heading1: MAJOR_HEADING,
    heading2: MAJOR_HEADING,
    heading3: MINOR_HEADING,
    heading4: MINOR_HEADING,
    heading5: MINOR_HEADING,
    heading6: MINOR_HEADING,
    headingSpace: { marginTop: space.sm, marginBottom: -space.xxs },
    strong: { fontFamily: fontFamilies[700] },
    // Commissioner has no italic, and iOS won't slant it, so weight helps out.
    em: { fontFamily: fontFamilies[500], fontStyle: 'italic' },
    link,
    blocklink: link,
    hr: {
      height: 1,
      marginVertical: space.xs,
      backgroundColor: colors.hairline,
    },
    blockquote: { color: colors.muted },
    quote: { gap: space.xs, borderColor: brand.timelineDot },
    ltrQuote: { paddingLeft: space.sm, borderLeftWidth: 3 },
    rtlQuote: { paddingRight: space.sm, borderRightWidth: 3 },
    bullet_list: { gap: space.xxs },
    ordered_list: { gap: space.xxs },
    list_item: { flexDirection: 'row', gap: space.xs },
    rtlListItem: { flexDirection: 'row-reverse' },
    listMarker: { minWidth: space.md, textAlign: 'right' },
    listContent: { flex: 1, gap: space.xxs },
    code_inline: { ...CODE, backgroundColor: colors.well },
    codeFrame: {
      flexGrow: 0,
      borderRadius: radius.control,
      backgroundColor: colors.well,
    },
    code: { ...CODE, padding: space.sm },
    thead: { backgroundColor: colors.well },
    th: { ...typeStyle('tag'), color: colors.muted },
    td: typeStyle('body'),
  };
});
