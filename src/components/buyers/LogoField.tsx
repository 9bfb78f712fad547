import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { ErrorNotice } from '../ui/Notice';
import { Logo } from './Logo';

interface LogoFieldProps {
  logoId: string | null;
  isUploading: boolean;
  error: Error | null;
  onChoose: () => void;
  onRemove: () => void;
}

export function LogoField({ logoId, isUploading, error, onChoose, onRemove }: LogoFieldProps) {
  return (
    <Field label="Logo">
      <Row>
        <Logo logoId={logoId} />
        <Button
          fill
          icon="image"
          label={logoId ? 'Change logo' : 'Choose logo'}
          isBusy={isUploading}
          onPress={onChoose}
        />
        {logoId !== null && <IconButton icon="trash-2" label="Remove logo" onPress={onRemove} />}
      </Row>
      <ErrorNotice error={error} />
    </Field>
  );
}
