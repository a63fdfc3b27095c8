import {useRef} from 'react';
import {ControlPanel} from './ControlPanel';

export const PhoneFrame = ({appUrl}: {appUrl: URL}) => {
  const frameRef = useRef<HTMLIFrameElement>(null);

  const loadPreset = (presetName: string) => {
    const url = new URL(appUrl);
    url.searchParams.set('preset', presetName);
    frameRef.current?.contentWindow?.location.replace(url);
  };

  return (
    <div className="workspace">
      <iframe
        ref={frameRef}
        className="phone"
        title="Peekahoo"
        src={appUrl.href}
        allow="autoplay"
      />
      <ControlPanel
        onPresetSelect={loadPreset}
        onRestart={() => frameRef.current?.contentWindow?.location.reload()}
        onRotate={() => frameRef.current?.classList.toggle('landscape')}
      />
    </div>
  );
};
