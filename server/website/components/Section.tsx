import type React from 'react';

interface SectionProps {
  /** For a `#fragment` to land on. */
  id?: string;
  title: string;
  hint?: React.ReactNode;
  /** A chip or a tag, across from the title. */
  aside?: React.ReactNode;
  children: React.ReactNode;
}

export const Section: React.FC<SectionProps> = ({
  id,
  title,
  hint,
  aside,
  children,
}) => (
  <section id={id} className="section">
    <div className="spread">
      <div>
        <h2 dir="auto">{title}</h2>
        {hint && <p className="muted">{hint}</p>}
      </div>
      {aside}
    </div>
    {children}
  </section>
);
