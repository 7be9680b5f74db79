const en = {
  name: 'Tratta Premium',
  title: 'Your average on the windscreen',
  preview: 'Example of the head-up display',
  hud: { title: 'Head-up display', body: 'Mirrored figures that read correctly at night.' },
  onePurchase: { title: 'One purchase', body: 'No subscription and no account.' },
  loadingPrice: 'Getting the price…',
  formatBuy: (price: string): string => `Buy for ${price}`,
  restore: 'Restore',
  storeUnavailable: 'The store is not available. Check your connection.',
  transaction: {
    buying: 'Waiting for the store…',
    purchased: 'Premium unlocked',
    pending: 'Payment pending. HUD unlocks when the store confirms it.',
    cancelled: 'Purchase cancelled. You were not charged.',
    purchaseFailed: 'The purchase did not go through. Try again.',
    restoring: 'Restoring…',
    restored: 'Premium restored',
    nothingToRestore: 'No purchase to restore on this store account.',
    restoreFailed: 'Restore failed. Check your connection.',
  },
};

const it: typeof en = {
  name: 'Tratta Premium',
  title: 'La tua media sul parabrezza',
  preview: 'Esempio di head-up display',
  hud: { title: 'Head-up display', body: 'Cifre riflesse sul vetro, di notte.' },
  onePurchase: { title: 'Un solo acquisto', body: 'Senza abbonamento né account.' },
  loadingPrice: 'Caricamento del prezzo…',
  formatBuy: (price) => `Acquista a ${price}`,
  restore: 'Ripristina',
  storeUnavailable: 'Lo store non è disponibile. Controlla la connessione.',
  transaction: {
    buying: 'In attesa dello store…',
    purchased: 'Premium sbloccato',
    pending: 'Pagamento in attesa. L’HUD si sblocca alla conferma dello store.',
    cancelled: 'Acquisto annullato. Nessun addebito.',
    purchaseFailed: 'L’acquisto non è riuscito. Riprova.',
    restoring: 'Ripristino…',
    restored: 'Premium ripristinato',
    nothingToRestore: 'Nessun acquisto da ripristinare su questo account.',
    restoreFailed: 'Ripristino non riuscito. Controlla la connessione.',
  },
};

export const premiumMessages = { en, it };
