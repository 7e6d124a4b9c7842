import { parseCardPayload } from '../../utils/cardCode';
import { CardVerdict } from './card/CardVerdict';
import { TypedCardForm } from './card/TypedCardForm';
import { isPassCode } from './pass/passCode';
import { PassVerdict } from './pass/PassVerdict';
import { TypedPassForm } from './pass/TypedPassForm';
import type { CredentialKind } from './scan';

export const credentialKinds: [CredentialKind, ...CredentialKind[]] = [
  {
    label: 'Staff card',
    matchesPayload: (payload) => parseCardPayload(payload) !== null,
    Verdict: CardVerdict,
    TypedForm: TypedCardForm,
  },
  {
    label: 'Visitor pass',
    matchesPayload: isPassCode,
    Verdict: PassVerdict,
    TypedForm: TypedPassForm,
  },
];
