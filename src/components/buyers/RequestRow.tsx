import {
  CONTACT_REQUEST_STATUSES,
  type ContactRequest,
  type ContactRequestStatus,
} from '@troyline/domain/api/contactRequests';
import { formatPhone } from '@troyline/domain/phone';
import { openURL } from 'expo-linking';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { formatInstant } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { createOfferReport } from '../../utils/mailDrafts';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { ReportButton } from './ReportButton';

const STATUS_LABELS = { open: 'Open', replied: 'Replied', closed: 'Closed' };
const STATUS_COLORS = { open: 'brand', replied: 'up', closed: 'muted' } as const;

interface RequestRowProps extends PropsWithChildren {
  request: ContactRequest;
  now: Date;
  /** Why the last change of status was not saved. */
  error: Error | null;
  /** Given for a received request: only its buyer sets the status. */
  onStatusChange?: (status: ContactRequestStatus) => void;
}

/** `children` say what is offered. */
export function RequestRow({ request, now, error, onStatusChange, children }: RequestRowProps) {
  const { note, status, sellerPhone } = request;
  return (
    <Column gap={8} style={styles.row} testID="contact-request">
      <Row>
        <Column fill>
          <Text font="bold">{onStatusChange ? formatPhone(sellerPhone) : request.companyName}</Text>
          <Text size="caption" color="muted">
            {formatInstant(request.createdAt, now)}
          </Text>
        </Column>
        {onStatusChange ? (
          <Button icon="phone" label="Call" onPress={() => openURL(`tel:${sellerPhone}`)} />
        ) : (
          <Badge label={STATUS_LABELS[status]} color={STATUS_COLORS[status]} />
        )}
      </Row>
      {children}
      {note !== '' && <Text>{note}</Text>}
      {onStatusChange && (
        <Segmented
          label="Status"
          options={CONTACT_REQUEST_STATUSES}
          optionLabels={STATUS_LABELS}
          value={status}
          onChange={onStatusChange}
        />
      )}
      {error && <Notice isWarning message={`The status wasn't saved. ${getErrorMessage(error)}`} />}
      {onStatusChange && (
        <ReportButton label="Report this offer" draft={createOfferReport(request)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
