export const plans = {
  names: {
    discovery: 'Discovery',
    single: 'Single',
    essential: 'Essential',
    pro: 'Pro',
    team: 'Team',
  },
  stores: { app_store: 'the App Store', play_store: 'Google Play' },
  summary: {
    ownPlan: 'Your plan',
    teamPlan: 'Your team’s plan',
    used: '%{count} of %{allowance} reports used',
    unlimited: 'Unlimited',
    signed: { one: '1 report this period', other: '%{count} reports this period' },
    credits: { one: '1 report credit left', other: '%{count} report credits left' },
    noCredit: 'No report credit left',
    extraCredits: { one: '+1 credit', other: '+%{count} credits' },
    reserved: { one: '1 unsent report counted', other: '%{count} unsent reports counted' },
    renews: 'Renews %{date}',
    ends: 'Ends %{date}',
  },
  offers: {
    label: 'Choose a plan',
    current: 'Current',
    once: 'once',
    monthly: 'a month',
    descriptions: {
      single: 'One report. Never expires.',
      essential: '20 reports a month',
      pro: 'Unlimited reports',
      team: 'Unlimited, 5 users or more',
    },
  },
  seats: { count: '%{count} seats', add: 'Add a seat', remove: 'Remove a seat' },
  actions: {
    buy: 'Buy one report · %{price}',
    subscribe: 'Get %{plan} · %{price} a month',
    switch: 'Switch to %{plan} · %{price} a month',
    changeSeats: 'Move to %{count} seats · %{price} a month',
    manage: 'Manage subscription',
    restore: 'Restore purchases',
  },
  warnings: {
    fewerSeats: 'Members left without a seat keep their reports, but the plan stops covering them.',
    otherStore: 'Your current plan is billed by %{store}. Cancel it there to avoid paying twice.',
  },
  legal: {
    renewal: 'Renews monthly. Cancel any time in your store.',
    terms: 'Terms',
    privacy: 'Privacy',
  },
  outcomes: {
    credited: 'One report credit was added.',
    subscribed: 'Your new plan is active.',
    scheduled: 'Your plan will change at the end of this period.',
    pending: 'Your purchase is saved and will be activated shortly.',
    cancelled: 'Purchase cancelled. You were not charged.',
    failed: 'The store could not complete the purchase. Check your payment method and try again.',
    restored: 'Your purchases were restored.',
    nothingToRestore: 'This store account has no purchase to restore.',
    storeUnreachable: 'The store cannot be reached. Try again shortly.',
  },
  purchaseConfirmed: 'Your purchase is confirmed.',
  notices: {
    noCredit: {
      title: 'You have no reports left',
      message: 'Buy one report or choose a plan to carry on.',
      untilRenewal: 'Your allowance comes back on %{date}. Buy one report or go unlimited now.',
    },
    expired: {
      title: '%{plan} ended on %{date}',
      message: 'You keep your reports and any credits.',
    },
    pending: {
      title: 'Confirming your purchase',
      message: 'No need to buy again. We keep trying until it is active.',
    },
    offline: { title: 'You are offline', message: 'Connect to the internet to change your plan.' },
  },
  storeUnreachable: {
    title: 'The store cannot be reached',
    message: 'Prices could not be loaded. Your plan and your credits still work.',
  },
  unsupported: {
    title: 'Purchases are not available',
    message:
      'This version of the app cannot make purchases. Your plan and your credits still work.',
  },
  member: {
    seated: {
      title: 'Your team has you covered',
      message: 'Sign as many reports as you need. Your manager takes care of the plan.',
    },
    unseated: {
      title: 'You have no seat on this plan',
      message:
        'Ask your manager to renew the Team plan or add a seat. Until then, your reports use the team’s credits.',
    },
  },
};
