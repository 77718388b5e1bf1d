import { findTermGuideId, groupGuides } from '../../../src/utils/guides/selectGuides';

const arrivalGuide = { id: 'arrival', topic: 'arriving', phases: ['incoming'], statuses: ['civilian'] };
const drivingGuide = { id: 'driving', topic: 'driving', phases: ['incoming', 'settled'], statuses: ['naf'] };
const guides = [arrivalGuide, drivingGuide];

test('groupGuides lists the guides of other phases last', () => {
  expect(groupGuides(guides, 'settled')).toEqual([
    { title: 'Driving', items: [drivingGuide] },
    { title: 'For another time', items: [arrivalGuide] },
  ]);
});

test('groupGuides has only topic sections if every guide fits the phase', () => {
  expect(groupGuides(guides, 'incoming').map(({ title }) => title)).toEqual(['Arriving', 'Driving']);
});

test('findTermGuideId skips a guide for another status', () => {
  expect(findTermGuideId({ guideIds: ['arrival', 'driving'] }, guides, 'naf')).toBe('driving');
});

test('findTermGuideId returns undefined if no guide fits the status', () => {
  expect(findTermGuideId({ guideIds: ['arrival'] }, guides, 'contractor')).toBeUndefined();
});
