/** A zone holds up to 20 thumbnails, so a zone list mounts far fewer rows than FlatList's defaults. */
export const ZONE_LIST_PROPS = {
  initialNumToRender: 4,
  maxToRenderPerBatch: 4,
  windowSize: 5,
  contentContainerClassName: 'px-5 pb-6 pt-2',
};
