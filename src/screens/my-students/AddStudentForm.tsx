import {zodResolver} from '@hookform/resolvers/zod';
import {Button} from 'components/Button';
import {FormTextField} from 'components/FormTextField';
import {showToast} from 'components/Toast';
import {useCreateCoachLinkMutation} from 'data/api/coachLinksApi';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

/** The server rejects a longer text. It ignores case, spaces and dashes. */
const MAX_LEARNER_CODE_LENGTH = 40;

const resolver = zodResolver(
  z.object({
    learnerCode: z
      .string()
      .trim()
      .min(1, t('coaching.students.learnerIdRequired')),
  }),
);

export function AddStudentForm({onAdded}: {onAdded: () => void}) {
  const [createLink] = useCreateCoachLinkMutation();
  const form = useForm({resolver, defaultValues: {learnerCode: ''}});

  const addStudent = form.handleSubmit(async values => {
    const {data: link, error} = await createLink(values);
    if (link) {
      showToast(
        'success',
        t('coaching.students.added', {name: link.learner.nickname}),
      );
      onAdded();
    } else {
      form.setError('learnerCode', {message: getErrorMessage(error)});
    }
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="learnerCode"
        label={t('coaching.students.learnerId')}
        hint={t('coaching.students.learnerIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_LEARNER_CODE_LENGTH}
        onSubmitEditing={() => addStudent()}
      />
      <Button
        label={t('coaching.students.addAction')}
        isLoading={form.formState.isSubmitting}
        onPress={addStudent}
      />
    </>
  );
}
