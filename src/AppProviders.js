import { SessionProvider } from './auth/SessionProvider';
import { DataProvider } from './data/DataProvider';
import { APPEARANCE_PREFERENCE, usePreference } from './data/preferences';
import { ServicesProvider } from './services/ServicesProvider';
import { ThemeProvider } from './theme/ThemeProvider';

function StoredThemeProvider({ children }) {
  const { value, isLoaded } = usePreference(APPEARANCE_PREFERENCE);
  return <ThemeProvider appearance={value}>{isLoaded && children}</ThemeProvider>;
}

/** The state that outlives every screen, and survives a crash of one. */
export function AppProviders({ services, children }) {
  return (
    <ServicesProvider services={services}>
      <DataProvider>
        <SessionProvider>
          <StoredThemeProvider>{children}</StoredThemeProvider>
        </SessionProvider>
      </DataProvider>
    </ServicesProvider>
  );
}
