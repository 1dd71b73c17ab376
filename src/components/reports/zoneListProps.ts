/** A zone holds up to 20 thumbnails, so a zone list mounts far fewer rows than FlatList's defaults. */
export const ZONE_LIST_PROPS = {
  initialNumToRender: 4,
  maxToRenderPerBatch: 4,
  windowSize: 5,
  // A class would not reach Review's third-party scroll view.
  contentContainerStyle: { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 24 },
};
