import {DEFAULT_MONITOR_PARAMS} from 'features/shots/monitorParams';
import {UNIT_SETS} from 'features/shots/units';
import {
  createSettingsSchema,
  toFormValues,
  type SettingsFormValues,
} from './settingsForm';

const {imperial} = UNIT_SETS;

function parseForm(values: Partial<SettingsFormValues>) {
  return createSettingsSchema(imperial).safeParse({
    ...toFormValues(DEFAULT_MONITOR_PARAMS, imperial),
    ...values,
  });
}

it('stores feet as whole metres', () => {
  expect(parseForm({altitudeM: '5280'}).data?.altitudeM).toBe(1609);
});

it('stores yards with a decimal comma as metres', () => {
  expect(
    parseForm({targetDistanceM: '150,5'}).data?.targetDistanceM,
  ).toBeCloseTo(137.617, 3);
});

it('stores an empty target as no target', () => {
  expect(parseForm({targetDistanceM: ' '}).data?.targetDistanceM).toBe(0);
});

it.each(['high', '29528', '-1641'])(
  'rejects the altitude %s, and names the range in feet',
  altitudeM => {
    expect(
      parseForm({altitudeM}).error?.issues.map(issue => issue.message),
    ).toEqual(['Enter a number from -1640 to 29527.']);
  },
);

it('shows a round altitude as it was typed', () => {
  expect(
    toFormValues({...DEFAULT_MONITOR_PARAMS, altitudeM: 1609}, imperial)
      .altitudeM,
  ).toBe('5280');
});

it.each([-500, 1, 376, 9000])(
  'keeps the stored altitude of %d m when the form is saved unchanged',
  altitudeM => {
    const values = toFormValues(
      {...DEFAULT_MONITOR_PARAMS, altitudeM},
      imperial,
    );

    expect(parseForm(values).data?.altitudeM).toBe(altitudeM);
  },
);
