import { useState } from 'react';
import { version } from '../../../package.json';
import { useOpenPrivacyPolicy, useOperatorEmail } from '../../hooks/useOperator';
import { CardList } from '../ui/Card';
import { FactRow, ListRow } from '../ui/ListRow';
import { OperatorMailDialog } from './OperatorMailDialog';

export function AboutCard() {
  const operatorEmail = useOperatorEmail().value;
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const [isContactOpen, setIsContactOpen] = useState(false);
  return (
    <>
      <CardList>
        <ListRow
          title="Contact us"
          caption={operatorEmail ?? 'By e-mail'}
          onPress={() => setIsContactOpen(true)}
        />
        <ListRow title="Privacy policy" onPress={openPrivacyPolicy} />
        <FactRow label="Version" value={version} />
      </CardList>
      {isContactOpen && (
        <OperatorMailDialog
          title="Contact us"
          message="Ask about the catalog, a subscription or your data."
          draft={{ subject: `Troyline ${version}`, bodyLines: [] }}
          onClose={() => setIsContactOpen(false)}
        />
      )}
    </>
  );
}
