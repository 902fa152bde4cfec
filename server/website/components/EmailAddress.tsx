import type React from 'react';

interface EmailAddressProps {
  address: string;
}

/** Wraps before the `@` rather than in the middle of the domain. */
export const EmailAddress: React.FC<EmailAddressProps> = ({ address }) => {
  const [localPart, domain] = address.split('@');
  return (
    <>
      {localPart}
      <wbr />@{domain}
    </>
  );
};
