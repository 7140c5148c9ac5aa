/** Positions on the poster, in pixels of the shared image. A `Y` of a text is its baseline. */
export const posterLayout = {
  width: 1080,
  height: 1350,
  margin: 80,
  brandY: 122,
  emblemCenter: { x: 540, y: 440 },
  emblemSize: 400,
  headlineY: 900,
  captionY: 1016,
  dividerY: 1124,
  footerLabelY: 1212,
  footerDetailY: 1268,
  footerColumnGap: 40,
};
