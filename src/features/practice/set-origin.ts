import type { Href } from 'expo-router';

import type { SetScope } from '../../domain/records';

/** The screen that offers sets of this scope. Leaving a set returns to it. */
export function getOriginHref(scope: SetScope): Href {
  switch (scope.kind) {
    case 'topic':
      return `/topic/${scope.topicId}`;
    case 'challenge':
      return `/challenge/${scope.unitId}`;
    case 'review':
      return '/';
  }
}
