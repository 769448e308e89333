import {choosePaneLayout} from './paneLayout';

const portrait = {width: 1080, height: 1920};
const landscape = {width: 1920, height: 1080};
const stageSize = {width: 390, height: 520};

it('puts two portrait videos side by side', () => {
  expect(choosePaneLayout([portrait, portrait], stageSize)).toBe('row');
});

it('stacks two landscape videos', () => {
  expect(choosePaneLayout([landscape, landscape], stageSize)).toBe('column');
});
