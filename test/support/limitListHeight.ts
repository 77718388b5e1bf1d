const measureLayout = jest.requireMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout');

/** Makes every FlashList render only the rows within `viewportHeight`. A row measures 100 points. */
export function limitListHeight(viewportHeight) {
  const viewportLayout = { x: 0, y: 0, width: 400, height: viewportHeight };
  jest.spyOn(measureLayout, 'measureParentSize').mockReturnValue(viewportLayout);
  jest.spyOn(measureLayout, 'measureFirstChildLayout').mockReturnValue(viewportLayout);
}
