import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../features/notifications/use-unread-count';
import { useSections, type SectionName } from '../features/sections/use-sections';
import { useIsDesk, type NavigationItem } from '../ui';

export function useNavigationItems(
  currentSection: string | undefined,
  onSelect: (name: SectionName) => void,
): NavigationItem[] {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const unread = useUnreadCount();
  const { shown, more } = useSections();
  const selected = more.some(({ name }) => name === currentSection)
    ? 'Profile'
    : (currentSection ?? shown[0]?.name);

  return shown.map(({ name, label, icon }) => ({
    key: name,
    label: t(isDesk && name === 'Profile' ? 'common.section.settings' : label),
    icon,
    badge: name === 'Notifications' ? unread : undefined,
    selected: name === selected,
    onPress: () => onSelect(name),
  }));
}
