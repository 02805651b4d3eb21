import { Button } from '@/src/shared/ui/Button';
import { createFakeServices } from '@/test/fake-services';
import { pressButton, renderApp } from '@/test/render-app';

import { useEnsureMicrophone } from './useEnsureMicrophone';

const onResult = jest.fn();

function MicrophoneProbe() {
  const ensureMicrophone = useEnsureMicrophone();
  return <Button label="Record" onPress={() => ensureMicrophone().then(onResult)} />;
}

function renderProbe(microphoneStatus) {
  const services = createFakeServices({ microphoneStatus });
  return renderApp('/probe', { services, routes: { '(app)/probe': MicrophoneProbe } });
}

test('resolves to true when the prompt is accepted', async () => {
  await renderProbe('requestable');

  await pressButton('Record');

  expect(onResult).toHaveBeenCalledWith(true);
});

test('offers system settings and resolves to false when access is blocked', async () => {
  const { services } = await renderProbe('blocked');

  await pressButton('Record');
  await pressButton('Open settings');

  expect(services.microphonePermission.openSettings).toHaveBeenCalled();
  expect(onResult).toHaveBeenCalledWith(false);
});
