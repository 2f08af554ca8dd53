import { type CSSProperties, type ReactNode, useState } from 'react';

import { DriveSection } from './DriveSection';
import { MailSection } from './MailSection';
import { NotificationsSection } from './NotificationsSection';
import { SwitchesSection } from './SwitchesSection';

const HANDLE_STYLE: CSSProperties = {
  position: 'fixed',
  right: 0,
  top: '45%',
  zIndex: 10_001,
  padding: '10px 0',
  border: 0,
  borderRadius: '6px 0 0 6px',
  writingMode: 'vertical-rl',
  font: '11px/12px system-ui',
  color: 'white',
  background: 'dimgray',
};
const PANEL_STYLE: CSSProperties = {
  position: 'fixed',
  inset: '0 0 0 auto',
  zIndex: 10_000,
  width: 'min(300px, 80vw)',
  padding: '0 20px 20px 12px',
  overflow: 'auto',
  font: '14px/1.6 system-ui',
  colorScheme: 'light dark',
  color: 'CanvasText',
  background: 'Canvas',
  borderLeft: '1px solid gray',
};

export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <div id="dev-panel">
      <button style={HANDLE_STYLE} aria-label="Dev panel" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        dev
      </button>
      {isOpen && (
        <aside style={PANEL_STYLE}>
          <SwitchesSection />
          <DriveSection />
          <NotificationsSection />
          <MailSection />
        </aside>
      )}
    </div>
  );
}
