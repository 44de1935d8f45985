import {
  act,
  fireEvent,
  getMockContext,
  renderRouter,
  screen,
  waitFor,
} from 'expo-router/testing-library';
import { Platform, TextInput } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import type { Journal } from '@/lib/journal/journal';
import type { DateTimeInputProps, JournalServices } from '@/lib/ports';

import { getJournalPath } from './nodeSqlDriver';
import { dumpTables, openTestJournal } from './testJournal';

const ROUTES_DIRECTORY = './app';

// Compiling on a cold cache is slow, so the routes load here, where no test timeout applies.
const loadRoute = getMockContext(ROUTES_DIRECTORY);
for (const routePath of loadRoute.keys()) loadRoute(routePath);

// React Native loads its own components lazily, during the first render.
jest.setTimeout(180_000);

function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />;
}

/** Returns the services of an install that has completed Setup and holds what `seed` wrote. */
export async function createInstall(seed?: (journal: Journal) => Promise<unknown>) {
  const journal = await openTestJournal();
  await seed?.(journal);
  await journal.database.close();
  return journal;
}

/** Runs `action`, then the promises and zero-delay timers that it started. */
export async function runAndFlush(action: () => unknown = () => undefined) {
  await act(async () => void (await action()));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the real routes. `renderRouter` installs fake timers, so timeouts ignore CPU load. */
export async function launchApp(services: JournalServices, initialUrl = '/') {
  const value = { ...services, DateTimeInput };
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={value}>{children}</ServicesContext>,
  });
  await runAndFlush();
}

export function quitApp() {
  return runAndFlush(() => screen.unmount());
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}

export function pressTab(name: string) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(field, text));
}

export function waitForPathname(pathname: string) {
  return waitFor(() => expect(screen).toHavePathname(pathname));
}

export function readTables({ rootDirectory }: { rootDirectory: string }) {
  return dumpTables(getJournalPath(rootDirectory));
}
