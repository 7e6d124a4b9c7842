import { parseCardPayload } from '../../utils/cardCode';
import { CardVerdict } from './card/CardVerdict';
import { TypedCardForm } from './card/TypedCardForm';
import type { CredentialKind } from './scan';

export const credentialKinds: [CredentialKind, ...CredentialKind[]] = [
  {
    label: 'Staff card',
    matchesPayload: (payload) => parseCardPayload(payload) !== null,
    Verdict: CardVerdict,
    TypedForm: TypedCardForm,
  },
];
