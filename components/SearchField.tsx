import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { LIMITS } from '../domain';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const clearButton = (
    <IconButton variant="ghost" icon={X} label="Clear search" onPress={() => props.onChangeText('')} />
  );

  return (
    <TextField
      role="searchbox"
      label={props.placeholder}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={LIMITS.nameLength}
      trailing={props.value === '' ? null : clearButton}
      {...props}
    />
  );
}
