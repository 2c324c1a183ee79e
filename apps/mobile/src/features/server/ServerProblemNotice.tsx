import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useDetailNavigation } from '../../navigation/useDetailNavigation.ts';
import { Notice } from '../../ui/Notice.tsx';
import { findUrgentProblem } from './findUrgentProblem.ts';
import { useServerStatusQuery } from './queries.ts';

/** Home's warning about a server problem that affects orders. */
export function ServerProblemNotice(): ReactElement | null {
  const { openDetail } = useDetailNavigation();
  const status = useServerStatusQuery().data;
  const problem = status && findUrgentProblem(status);
  if (!problem) return null;
  return (
    <Notice
      tone="attention"
      icon={TriangleAlert}
      message={problem.message}
      action={{ label: 'Review', onPress: () => openDetail({ name: problem.screenName }) }}
    />
  );
}
