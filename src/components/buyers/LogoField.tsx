import type { Account } from '../../context/session';
import { useUploadLogo } from '../../hooks/useBuyerProfile';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { ErrorNotice } from '../ui/Notice';
import { Logo } from './Logo';

interface LogoFieldProps {
  account: Account;
  logoId: string | null;
  onChange: (logoId: string | null) => void;
}

export function LogoField({ account, logoId, onChange }: LogoFieldProps) {
  const upload = useUploadLogo(account);
  const chooseLogo = () =>
    upload.mutate(undefined, { onSuccess: (media) => media && onChange(media.id) });
  return (
    <Field label="Logo">
      <Row>
        <Logo logoId={logoId} />
        <Button
          fill
          icon="image"
          label={logoId ? 'Change logo' : 'Choose logo'}
          isBusy={upload.isPending}
          onPress={chooseLogo}
        />
        {logoId !== null && (
          <IconButton icon="trash-2" label="Remove logo" onPress={() => onChange(null)} />
        )}
      </Row>
      <ErrorNotice error={upload.error} />
    </Field>
  );
}
