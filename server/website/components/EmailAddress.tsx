import React from 'react';

interface EmailAddressProps {
  address: string | null;
}

/** Wraps before an `@` or a dot rather than in the middle of a word. */
export const EmailAddress: React.FC<EmailAddressProps> = ({ address }) => (
  <span className="email">
    {address?.split(/(?=[@.])/).map((part, index) => (
      <React.Fragment key={index}>
        {index > 0 && <wbr />}
        {part}
      </React.Fragment>
    )) ?? 'No email address'}
  </span>
);
