import AppText from './AppText.js';
import CenteredArea from './CenteredArea.js';
import IconTile from './IconTile.js';

/** Fills an area that has no content. `children` is an optional action. */
export default function EmptyState({ icon, tone, title, message, children }) {
  return (
    <CenteredArea>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="button" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      ) : null}
      {children}
    </CenteredArea>
  );
}
