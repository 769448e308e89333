import {useEffect, useState} from 'react';
import {demoCoach, demoLearner} from '../../seed/demoAccounts';
import type {CaughtCode} from '../../stack/mailCatcher';
import {fetchCaughtCodes} from './caughtCodes';

const CODE_POLL_INTERVAL_MS = 1500;

export function AccountControls({
  signIn,
}: {
  signIn: (email: string) => Promise<void>;
}) {
  const [newestCode, setNewestCode] = useState<CaughtCode>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const timer = setInterval(async () => {
      const codes = await fetchCaughtCodes().catch(() => []);
      setNewestCode(codes[0]);
    }, CODE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const signInAs = (email: string) =>
    signIn(email).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );

  return (
    <fieldset>
      <legend>Sign in</legend>
      <button onClick={() => signInAs(demoLearner.email)}>Demo learner</button>
      <button onClick={() => signInAs(demoCoach.email)}>Demo coach</button>
      {hasFailed && <p role="alert">Sign-in failed. Check the network mode.</p>}
      {newestCode && (
        <p>
          Newest code, for {newestCode.email}: {newestCode.code}
        </p>
      )}
    </fieldset>
  );
}
