import {getClipTitle, getTitleFromFileName, truncateTitle} from './videoTitle';

it.each([
  'IMG_2908.MOV',
  'PXL_20260111_154311.mp4',
  '1000012345.mp4',
  'trim.6F9619FF-8B86-D011-B42D-00C04FC964FF.MOV',
  undefined,
])('takes no title from the generated name %s', fileName => {
  expect(getTitleFromFileName(fileName)).toBeUndefined();
});

it('takes the title from a name that a person chose', () => {
  expect(getTitleFromFileName('7 iron v1.2.mov')).toBe('7 iron v1.2');
});

it('truncates by code points, not by UTF-16 units', () => {
  expect(truncateTitle('🏌'.repeat(61))).toBe('🏌'.repeat(60));
});

it("shortens a long title to keep the clip's suffix", () => {
  expect(getClipTitle('a'.repeat(60))).toBe(`${'a'.repeat(53)} (clip)`);
});
