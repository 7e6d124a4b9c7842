import { useState, type ReactElement } from 'react';

import { SegmentedControl, Sheet } from '../../../components';
import { credentialKinds } from '../credentialKinds';
import type { TypedFormProps } from '../scan';

const kindOptions = credentialKinds.map(({ label }) => ({ value: label, label }));

interface TypedCodeSheetProps extends TypedFormProps {
  visible: boolean;
  onClose: () => void;
}

export function TypedCodeSheet({ onSubmit, ...sheetProps }: TypedCodeSheetProps): ReactElement {
  const [kindLabel, setKindLabel] = useState(credentialKinds[0].label);
  const kind = credentialKinds.find(({ label }) => label === kindLabel);
  return (
    <Sheet {...sheetProps} title="Type the code">
      <SegmentedControl
        label="Kind of code"
        options={kindOptions}
        value={kindLabel}
        onChange={setKindLabel}
      />
      {kind && <kind.TypedForm onSubmit={onSubmit} />}
    </Sheet>
  );
}
