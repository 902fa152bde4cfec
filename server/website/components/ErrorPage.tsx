import {
  faCompass,
  faLifeRing,
  faLock,
} from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import type { Refusal } from '../../services/refusal';
import { describeRefusal } from '../format';
import { type Frame, FrameContext, useFrame } from '../kit/frame';
import { formatUserInput } from '../kit/typed';
import { paths, withQuery } from '../paths';
import { Empty } from './Empty';
import { Page } from './Page';
import { Section } from './Section';

const HEADINGS = new Map([
  ['not_found', { title: 'Nothing here', icon: faCompass }],
  ['signed_out', { title: 'You’re signed out', icon: faLock }],
  ['forbidden', { title: 'Not allowed', icon: faLock }],
]);
const ANY_OTHER = { title: 'That didn’t work', icon: faLifeRing };

const TOO_LARGE_HINT = 'Go back, and use less text or a smaller picture.';

const getNextStep = (
  { code }: Refusal,
  { user, path }: Frame,
): { label: string; href: string } => {
  if (code === 'internal' || code === 'unavailable') {
    return { label: 'Try again', href: path };
  }
  if (code === 'signed_out') {
    return {
      label: 'Sign in again',
      href: withQuery(paths.signIn, { next: path }),
    };
  }
  if (user) {
    return { label: 'Go to your yard', href: paths.home };
  }
  // An expired link would fail again, so it is not passed as `next`.
  return code === 'expired'
    ? { label: 'Sign in again', href: paths.signIn }
    : { label: 'See today’s launches', href: paths.front };
};

interface ErrorPageProps {
  refusal: Refusal;
}

export const ErrorPage: React.FC<ErrorPageProps> = ({ refusal }) => {
  const { refused, ...frame } = useFrame();
  const { title, icon } = HEADINGS.get(refusal.code) ?? ANY_OTHER;
  const unsaved = refused && formatUserInput(refused.typed);
  const nextStep = getNextStep(refusal, frame);

  return (
    // Signing in from the masthead mustn't lead back to the same error.
    <FrameContext value={{ ...frame, path: paths.front }}>
      <Page title={title} isNarrow>
        <Empty
          icon={icon}
          title={describeRefusal(refusal)}
          detail={refusal.code === 'too_large' && TOO_LARGE_HINT}>
          <a className="button" href={nextStep.href}>
            {nextStep.label}
          </a>
        </Empty>
        {unsaved && (
          <Section
            title="What you wrote"
            hint="It wasn’t saved, so copy it before you go on.">
            <textarea
              aria-label="What you wrote"
              rows={8}
              dir="auto"
              value={unsaved}
              readOnly
            />
          </Section>
        )}
      </Page>
    </FrameContext>
  );
};
