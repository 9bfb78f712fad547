import type { Buyer } from '@troyline/domain/api/buyers';
import type { ContactRequest } from '@troyline/domain/api/contactRequests';

export interface MailDraft {
  subject: string;
  bodyLines: string[];
}

const REPORT_PROMPT_LINES = ['', 'What is wrong:', ''];

export function createBuyerReport({ id, companyName, pageUrl }: Buyer): MailDraft {
  return {
    subject: 'Troyline: report of a buyer',
    bodyLines: [`Buyer: ${companyName}`, pageUrl, `Reference: ${id}`, ...REPORT_PROMPT_LINES],
  };
}

export function createOfferReport({ id, sellerPhone }: ContactRequest): MailDraft {
  return {
    subject: 'Troyline: report of an offer',
    bodyLines: [`Offer from: ${sellerPhone}`, `Reference: ${id}`, ...REPORT_PROMPT_LINES],
  };
}

/** `URLSearchParams` would encode a space as `+`, which a mailto URL takes literally. */
export function buildMailtoUrl(recipient: string, { subject, bodyLines }: MailDraft): string {
  const body = bodyLines.join('\r\n');
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
