import type React from 'react';
import { UPLOAD_LIMIT } from '../kit/upload';
import { Callout } from './Callout';
import { Checkbox } from './Checkbox';
import { Field } from './Field';

interface PictureFieldProps {
  name: string;
  label: string;
  /** The stored picture, which the checkbox `dropPicture` offers to remove. */
  current?: React.ReactNode;
}

export const PictureField: React.FC<PictureFieldProps> = ({
  name,
  label,
  current,
}) => (
  <div>
    <Field
      id={name}
      name={name}
      label={label}
      hint={`PNG, JPEG or WebP, up to ${UPLOAD_LIMIT}. We crop it to a square.`}
      isOptional>
      {(control, chosen) => (
        <>
          <div className="upload">
            {current}
            <input
              {...control}
              type="file"
              accept="image/png,image/jpeg,image/webp"
            />
          </div>
          {chosen && !control['aria-invalid'] && (
            <Callout>Choose “{chosen}” again, as it wasn’t saved.</Callout>
          )}
        </>
      )}
    </Field>
    {current && <Checkbox name="dropPicture" label="Remove the current one" />}
  </div>
);
