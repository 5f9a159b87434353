import { RADIUS } from '../../../ui/theme';

export const ROW_GAP = 10;
export const THUMBNAIL_STYLE = { width: 84, height: 68, borderRadius: RADIUS.sm } as const;
