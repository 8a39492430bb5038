import { screen } from '@testing-library/react-native';

import * as api from '@/api/generated/sdk.gen';
import type { Grant } from '@/api/generated/types.gen';
import { buildGrant } from '@test/factories/sharing';
import { mockFailureOnce, mockResponse } from '@test/mockApi';
import {
  createCarerDevice,
  createPatientDevice,
  fillField,
  pressControl,
  renderApp,
} from '@test/renderApp';

beforeEach(() => {
  mockResponse(api.listGrants, { items: [] });
  mockResponse(api.listShareLinks, { items: [] });
  mockResponse(api.createGrant, buildGrant());
  mockResponse(api.revokeGrant, undefined);
});

describe('inviting a carer', () => {
  beforeEach(async () => {
    await renderApp(await createPatientDevice(), '/sharing');
    await pressControl('Invite a carer');
    await fillField('Their e-mail address', ' Alex@Example.com ');
  });

  async function submitMoodInvitation() {
    await pressControl('Mood', 'checkbox');
    await pressControl('Continue');
  }

  it('requires an area', async () => {
    await pressControl('Continue');

    expect(await screen.findByText('Please choose at least one thing to share.')).toBeVisible();
  });

  it('sends nothing until the address is confirmed', async () => {
    await submitMoodInvitation();

    await pressControl('No, change it');

    expect(api.createGrant).not.toHaveBeenCalled();
  });

  it('sends a read-only invitation to the normalised address', async () => {
    await submitMoodInvitation();

    await pressControl('Yes, send the invitation');

    await screen.findByText('Invitation sent');
    expect(api.createGrant).toHaveBeenCalledWith({
      body: { carerEmail: 'alex@example.com', areas: ['mood'], permission: 'read' },
    });
  });

  it('lists the new carer', async () => {
    await submitMoodInvitation();
    mockResponse(api.listGrants, { items: [buildGrant()] });

    await pressControl('Yes, send the invitation');

    expect(await screen.findByText('Alex')).toBeVisible();
  });

  it('explains a refusal', async () => {
    mockFailureOnce(api.createGrant, 'already_invited');
    await submitMoodInvitation();

    await pressControl('Yes, send the invitation');

    expect(await screen.findByText(/You have already invited this address/)).toBeVisible();
  });

  it('asks before discarding a typed address', async () => {
    await pressControl('Close');

    expect(await screen.findByText('Leave without finishing?')).toBeVisible();
  });

  it('disables the iOS back swipe once an address is typed', () => {
    expect(screen.UNSAFE_queryAllByProps({ gestureEnabled: false })).not.toHaveLength(0);
  });
});

describe('managing a carer', () => {
  async function openCarer(overrides: Partial<Grant> = {}) {
    mockResponse(api.listGrants, { items: [buildGrant(overrides)] });
    await renderApp(await createPatientDevice(), '/sharing');
    await pressControl(/alex/i);
  }

  async function confirmRevocation() {
    await pressControl('Stop sharing');
    await screen.findByText('Stop sharing with Alex?');
    await pressControl('Stop sharing');
  }

  it('saves changed areas and permission', async () => {
    await openCarer();
    await pressControl('Change what is shared');
    await pressControl('Mood', 'checkbox');
    await pressControl('Seizures', 'checkbox');
    await pressControl(/Can add entries/, 'radio');

    await pressControl('Save');

    await screen.findByText('Sharing updated');
    expect(api.updateGrant).toHaveBeenCalledWith({
      path: { grantId: 'grant-1' },
      body: { areas: ['seizures'], permission: 'add' },
    });
  });

  it('resends a pending invitation', async () => {
    await openCarer({ status: 'invited', carerName: null });

    await pressControl('Send the invitation again');

    await screen.findByText('Invitation sent');
    expect(api.resendInvitation).toHaveBeenCalledWith({ path: { grantId: 'grant-1' } });
  });

  it('does not report a failed revocation as done', async () => {
    await openCarer();
    mockFailureOnce(api.revokeGrant, 'network');

    await confirmRevocation();

    expect(await screen.findByText('Sharing has not stopped yet')).toBeVisible();
    expect(screen.queryByText('Sharing stopped')).toBeNull();
  });

  it('completes a failed revocation on Retry', async () => {
    await openCarer();
    mockFailureOnce(api.revokeGrant, 'network');
    await confirmRevocation();

    await pressControl('Retry');

    expect(await screen.findByText('Sharing stopped')).toBeVisible();
  });
});

describe('as a carer', () => {
  beforeEach(async () => {
    await renderApp(await createCarerDevice({ areas: ['mood'], permission: 'add' }), '/sharing');
  });

  it('shows the account’s own sharing, without the patient banner', async () => {
    await screen.findByText('No carers yet');

    expect(screen.queryByText(/You are looking at/)).toBeNull();
  });

  it('says that the tab shares only the account’s own diary', async () => {
    expect(await screen.findByText('Sharing your own diary')).toBeVisible();
  });

  it('leaves a patient’s diary', async () => {
    await pressControl(/Sam’s diary/);
    await pressControl('Leave this diary');
    await screen.findByText('Leave Sam’s diary?');

    await pressControl('Leave this diary');

    await screen.findByText('You have left the diary');
    expect(api.leavePatient).toHaveBeenCalledTimes(1);
  });

  it('opens a patient’s diary on Home', async () => {
    await pressControl(/Sam’s diary/);

    await pressControl('Open this diary');

    expect(await screen.findByText('Hello, Alex')).toBeVisible();
  });
});
