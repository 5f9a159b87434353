export const TEMPLATE_THUMBNAILS = new Map<string, number>();
