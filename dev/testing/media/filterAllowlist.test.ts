import {createSystemFfmpeg} from '../../node/systemFfmpeg';
import {restrictToPhoneFilters} from './filterAllowlist';

it('rejects a filter that the phone lacks, in any chain of a graph', async () => {
  const graph = "[0:v]select='mod(n,2)'[a];[a]scale=2:2,drawtext=text=x";

  const execution = restrictToPhoneFilters(createSystemFfmpeg()).executeFfmpeg(
    '1',
    ['-filter_complex', graph],
  );

  await expect(execution).rejects.toThrow('filter drawtext');
});
