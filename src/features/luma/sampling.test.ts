import {splitSampling} from './sampling';

it('repeats the overlapping sample at the start of each batch', () => {
  const sampling = {startFrameIndex: 10, endFrameIndex: 25, stride: 2};

  expect(splitSampling(sampling, 4, 1)).toEqual([
    {startFrameIndex: 10, endFrameIndex: 16, stride: 2},
    {startFrameIndex: 16, endFrameIndex: 22, stride: 2},
    {startFrameIndex: 22, endFrameIndex: 25, stride: 2},
  ]);
});

it('adds no batch that would hold only the overlap', () => {
  const sampling = {startFrameIndex: 0, endFrameIndex: 3, stride: 1};

  expect(splitSampling(sampling, 4, 1)).toEqual([sampling]);
});
