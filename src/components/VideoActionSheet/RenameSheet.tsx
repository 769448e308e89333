import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {Button} from 'components/Button';
import {FormTextField} from 'components/FormTextField';
import {Sheet} from 'components/Sheet';
import {MAX_TITLE_LENGTH, titleField} from 'features/video/videoTitle';
import {t} from 'i18n';

type Props = {
  isVisible: boolean;
  title: string;
  onRename: (title: string) => void;
  onClose: () => void;
};

const resolver = zodResolver(z.object({title: titleField}));

function RenameForm({title, onRename, onClose}: Omit<Props, 'isVisible'>) {
  const {control, handleSubmit} = useForm({resolver, defaultValues: {title}});
  const submit = handleSubmit(values => {
    onRename(values.title);
    onClose();
  });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('media.rename.label')}
        maxCharacterCount={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('common.save')} onPress={submit} />
    </>
  );
}

export function RenameSheet({isVisible, ...formProps}: Props) {
  return (
    <Sheet
      isVisible={isVisible}
      title={t('media.rename.title')}
      onClose={formProps.onClose}>
      <RenameForm {...formProps} />
    </Sheet>
  );
}
