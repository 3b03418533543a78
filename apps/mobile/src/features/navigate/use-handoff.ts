import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  NAVIGATION_APPS,
  probeLinksOf,
  routeLinkOf,
  type NavigationApp,
  type Stop,
} from '@wayload/core';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useDevice } from '../../device/device';

/** The apps that were chosen on this device, the latest first. */
const useChoices = create(
  persist(() => ({ used: [] as NavigationApp[] }), {
    name: 'wayload.navigation',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

interface Handoff {
  apps: NavigationApp[];
  used: NavigationApp[];
  opening: NavigationApp | null;
  /** The chosen app, if it isn't known to have opened. */
  doubtful: NavigationApp | null;
  choose(app: NavigationApp): Promise<void>;
}

export function useHandoff(stop: Stop, onOpened: () => void): Handoff {
  const { canOpen, open } = useDevice().appLauncher;
  // Read once, so that the buttons don't change places under the driver's finger.
  const [used] = useState(useChoices.getState().used);
  const [opening, setOpening] = useState<NavigationApp | null>(null);
  const [doubtful, setDoubtful] = useState<NavigationApp | null>(null);

  async function handOver(app: NavigationApp): Promise<boolean> {
    // A browser opens a tab only straight from the tap, so nothing is awaited there.
    if (canOpen) {
      const answers = await Promise.all(probeLinksOf(app).map((link) => canOpen(link)));
      if (!answers.includes(true)) return false;
    }
    await open(routeLinkOf(app, stop, Platform.OS));
    return canOpen !== undefined;
  }

  async function choose(app: NavigationApp): Promise<void> {
    setOpening(app);
    const hasOpened = await handOver(app).catch(() => false);
    void useChoices.setState((choices) => ({ used: union([app], choices.used) }));
    setOpening(null);
    if (hasOpened) onOpened();
    else setDoubtful(app);
  }

  return { apps: union(used, NAVIGATION_APPS), used, opening, doubtful, choose };
}
