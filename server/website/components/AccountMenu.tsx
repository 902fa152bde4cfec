import {
  faBinoculars,
  faChartLine,
  faChevronDown,
  faGavel,
  faSailboat,
  faShieldHalved,
  faUser,
} from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { useFrame } from '../kit/frame';
import { paths, withQuery } from '../paths';
import { Form } from './Form';
import { Icon } from './Icon';
import { Avatar } from './Picture';

const LINKS = [
  { label: 'Your yard', href: paths.home, icon: faSailboat },
  { label: 'Investing', href: paths.investing, icon: faBinoculars },
  { label: 'Profile', href: paths.profile, icon: faUser },
  { label: 'Revenue sources', href: paths.revenueSources, icon: faChartLine },
  { label: 'Security', href: paths.security, icon: faShieldHalved },
];
const OPERATOR_LINK = {
  label: 'Operator',
  href: paths.operator,
  icon: faGavel,
};

/** Says who is signed in, and opens to their pages. */
export const AccountMenu: React.FC = () => {
  const { user, isOperator, path } = useFrame();
  if (!user) {
    const next = path === paths.front ? undefined : path;
    return path.startsWith(paths.signIn) ? null : (
      <a className="chip" href={withQuery(paths.signIn, { next })}>
        Sign in
      </a>
    );
  }
  const links = isOperator ? [...LINKS, OPERATOR_LINK] : LINKS;
  return (
    <details className="account">
      <summary className="chip">
        <Avatar of={user} />
        <span className="who">
          <small>Signed in as</small> <bdi>{user.displayName}</bdi>
        </span>
        <Icon of={faChevronDown} />
      </summary>
      <nav className="menu" aria-label="Account">
        <p className="caption">@{user.handle}</p>
        {links.map(({ label, href, icon }) => (
          <a key={href} href={href}>
            <Icon of={icon} />
            {label}
          </a>
        ))}
        <Form action={paths.signOut} submit="Sign out" look="outlined" />
      </nav>
    </details>
  );
};
