import {TextField} from 'components/TextField';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

/** The server rejects a longer query. */
const MAX_QUERY_LENGTH = 60;
const DEBOUNCE_DELAY_MS = 250;

type Props = {
  label: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** Called with the trimmed text once typing pauses. Must keep its identity. */
  onSearch: (text: string) => void;
};

export function SearchField({onSearch, ...fieldProps}: Props) {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  return (
    <View style={styles.field}>
      <TextField
        value={text}
        autoCorrect={false}
        inputMode="search"
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
        {...fieldProps}
      />
    </View>
  );
}
