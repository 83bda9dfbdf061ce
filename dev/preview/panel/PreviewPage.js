import { useState } from 'react';
import { DeviceSection } from './DeviceSection.js';
import { useSettings } from './hooks.js';
import { JobsSection } from './JobsSection.js';
import { LoginsSection } from './LoginsSection.js';
import { NotificationsSection } from './NotificationsSection.js';
import { PaymentsSection } from './PaymentsSection.js';
import { PositionSection } from './PositionSection.js';
import { ScannerSection } from './ScannerSection.js';
import { SharedTextSection } from './SharedTextSection.js';
import { SmsSection } from './SmsSection.js';
import { TimeSection } from './TimeSection.js';

export function PreviewPage() {
  const { screenWidth } = useSettings();
  const [launchCount, setLaunchCount] = useState(1);

  function restartApp() {
    setLaunchCount(count => count + 1);
  }

  return (
    <main>
      <iframe key={launchCount} title="App" src="/app.html" width={screenWidth} />
      <aside>
        <h1>Lingban preview</h1>
        <div className="sections">
          <div>
            <LoginsSection onRestart={restartApp} />
            <SmsSection />
            <PositionSection />
            <DeviceSection onRestart={restartApp} />
          </div>
          <div>
            <TimeSection />
            <PaymentsSection />
            <JobsSection />
            <NotificationsSection />
            <ScannerSection />
            <SharedTextSection />
          </div>
        </div>
      </aside>
    </main>
  );
}
