export const pro = {
  name: 'Crumbnote Pro',
  restorePurchase: 'Restore purchase',
  unlocked: 'Pro is unlocked. Happy baking!',
  restored: 'Welcome back. Pro is restored.',
  ended: 'Your Pro purchase is no longer active. Everything you saved is still here.',
  receiptRejected:
    'The store didn’t confirm your purchase, so Pro is off. If you were charged, use Restore purchase.',
  email: {
    label: 'E-mail address',
    placeholder: 'you@example.com',
    invalid: 'Enter an address like you@example.com.',
  },
  owned: {
    title: 'You have Pro',
    message: 'Thank you for supporting Crumbnote.',
    action: 'Continue',
  },
  storage: {
    read: 'This phone couldn’t check whether you have Pro. Your journal isn’t affected.',
    write:
      'Your Pro status couldn’t be saved on this phone. If Pro is missing next time, Restore purchase brings it back.',
  },
  request: {
    unreachable: 'Crumbnote’s server can’t be reached. Check your connection and try again.',
    failed: 'That didn’t work on our side. Try again in a moment.',
    rateLimitedMinutes_one: 'Too many requests. Try again in a minute.',
    rateLimitedMinutes_other: 'Too many requests. Try again in {{count}} minutes.',
    rateLimitedHours: 'Too many requests. Try again in {{count}} hours.',
    signedOut: 'Restore your purchase first, so we know that the account is yours.',
    tokenStoreFailed: 'This phone’s secure storage isn’t responding. Restart it and try again.',
  },
  upgrade: {
    title: 'Upgrade',
    reason: {
      none: {
        title: 'Keep every bake',
        message: 'Room for a lifetime of recipes, and help with the next one.',
      },
      recipes: {
        title: 'Make room for more recipes',
        message: 'The free journal holds {{recipes}} recipes. Pro has no limit.',
      },
      bakes: {
        title: 'Keep the log going',
        message: 'The free journal holds {{bakes}} bakes. Pro has no limit.',
      },
      troubleshooting: {
        title: 'Fix the next bake',
        message: 'This fix is in the full guide, which comes with Pro.',
      },
      altitude: {
        title: 'Bake well up high',
        message: 'The altitude calculator comes with Pro.',
      },
      statistics: {
        title: 'Watch yourself improve',
        message: 'Charts of your ratings and bakes come with Pro.',
      },
      advisor: {
        title: 'Get a second opinion',
        message: 'The baking advisor comes with Pro.',
      },
    },
    benefit: {
      records: {
        title: 'Unlimited recipes and bakes',
        description: 'Free holds {{recipes}} recipes and {{bakes}} bakes',
      },
      advisor: { title: 'AI baking advisor', description: 'Up to 30 questions a day' },
      backup: { title: 'Photo backup', description: 'A safe copy, away from your phone' },
      statistics: { title: 'Full statistics', description: 'Ratings over time and top recipes' },
      troubleshooting: {
        title: 'The whole troubleshooting guide',
        description: 'Bread, cookies, cakes and pastry',
      },
      altitude: { title: 'Altitude calculator', description: 'Adjustments for your elevation' },
    },
    loadingPrice: 'Getting the price',
    buy: 'Get Pro for {{price}}',
    unavailable: 'The store can’t be reached, so Pro can’t be bought right now.',
  },
  payment: {
    title: 'Get Pro',
    terms: 'One payment, no subscription',
    emailHint: 'Used only to send you a code when you restore Pro on another phone.',
    confirm: 'Confirm and pay {{price}}',
    waiting: 'Waiting for the store',
    storeNote: 'Your app store takes the payment. Crumbnote never sees your card.',
    failure: {
      cancelled: 'Purchase cancelled. You haven’t been charged.',
      refused: 'The store refused the payment. Check your payment method there, then try again.',
      unavailable: 'The store can’t be reached. Check your connection and try again.',
    },
  },
  restore: {
    offline: 'Restoring needs a connection.',
    inactive: 'This purchase is no longer active, so Pro wasn’t restored.',
    address: {
      title: 'Already bought Pro?',
      message: 'Enter the address you gave when you bought it, and we’ll send you a code.',
      send: 'Send me a code',
      hasCode: 'I already have a code',
    },
    code: {
      title: 'Check your e-mail',
      message: 'If this address bought Pro, a code is on its way. It works for 10 minutes.',
      label: '6-digit code',
      invalid: 'Enter the 6 digits from the e-mail.',
      confirm: 'Restore Pro',
      resend: 'Send a new code',
      resent: 'We sent a new code. The earlier one no longer works.',
      changeAddress: 'Use another address',
      wrong: 'That code doesn’t match. Check the latest e-mail.',
      expired: 'That code has expired. Send a new one to carry on.',
      tooManyAttempts: 'Too many tries with that code. Send a new one to carry on.',
    },
    store: {
      message: 'Or, if this phone uses the store account that paid:',
      action: 'Restore from the store',
      notFound: 'This store account hasn’t bought Pro. Try your e-mail address instead.',
      cancelled: 'Restore cancelled. Nothing has changed.',
      refused: 'The store refused the request. Check that you’re signed in there.',
      unavailable: 'The store can’t be reached. Try again later, or use your e-mail address.',
    },
  },
  status: {
    freeLabel: 'You’re on the free plan',
    freeMessage: 'Pro adds unlimited recipes and bakes, the advisor, photo backup and more.',
    lapsedLabel: 'Pro has ended',
    lapsedMessage: 'Everything you saved is still here to read and edit.',
    activeSince: 'Since {{day}}',
    restoreAddress: 'Restores with {{email}}',
    restoreStore: 'Restores with your store account',
    pending:
      'The advisor, photo backup and restoring by e-mail start once Crumbnote’s server can be reached.',
    disconnected: 'Turns the advisor and photo backup on again',
  },
  deleteAccount: {
    row: 'Delete server account',
    description: 'Removes your e-mail address and photo backup',
    title: 'Delete your server account?',
    message:
      'Your e-mail address and backed-up photos are erased for good. The advisor, backup and restoring by e-mail stop. Your recipes and bakes stay on this phone, and your purchase stays with your store account.',
    photoLoss_one:
      '{{total}} photo is only in your backup and will be lost. To keep it, view it in its bake first.',
    photoLoss_other:
      '{{total}} photos are only in your backup and will be lost. To keep them, view each one in its bake first.',
    uncountedPhotoLoss: 'Any photo that is only in your backup will be lost.',
    confirm: 'Delete account',
    deleted: 'Your server account is deleted.',
    failed: 'Your account wasn’t deleted. {{reason}}',
  },
} as const;
