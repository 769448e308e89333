import {startBugsnagReporter} from './startBugsnagReporter';

const createLibrary = () => ({
  start: jest.fn(),
  setUser: jest.fn(),
  notify: jest.fn(),
});

it('tags reports with the user ID', () => {
  const bugsnag = createLibrary();

  startBugsnagReporter(bugsnag).setUserId('user-1');

  expect(bugsnag.setUser).toHaveBeenCalledWith('user-1');
});

it('reports nothing when the native client was not started', () => {
  const bugsnag = createLibrary();
  bugsnag.start.mockImplementation(() => {
    throw new Error('Native client is not started');
  });

  startBugsnagReporter(bugsnag).reportError(new Error('failure'));

  expect(bugsnag.notify).not.toHaveBeenCalled();
});

it('discards request breadcrumbs, which hold signed URLs', () => {
  const bugsnag = createLibrary();
  startBugsnagReporter(bugsnag);

  const [{onBreadcrumb}] = bugsnag.start.mock.calls[0];

  expect(onBreadcrumb({type: 'request'})).toBe(false);
});
