import type { IdentityProvider } from '@knotyard/contract/api/auth';
import type React from 'react';
import { Form } from '../../components/Form';

interface ProviderButtonsProps {
  action: string;
  providers: IdentityProvider[];
  next: string;
  isOnlyWay?: boolean;
}

export const ProviderButtons: React.FC<ProviderButtonsProps> = ({
  action,
  providers,
  next,
  isOnlyWay,
}) => (
  <>
    {providers.length > 0 && !isOnlyWay && <p className="or muted">or</p>}
    {providers.map(({ id, name }) => (
      <Form
        key={id}
        action={action}
        hidden={{ provider: id, next }}
        submit={`Continue with ${name}`}
        look="outlined"
      />
    ))}
  </>
);
