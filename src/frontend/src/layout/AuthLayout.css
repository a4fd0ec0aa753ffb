.auth-layout {
  display: grid;
  grid-template-columns: 1fr 1fr;
  min-height: 100dvh;
  background: var(--color-surface);
}

.auth-layout__brand {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: var(--space-xl);
  padding: 40px max(40px, 25vw - 240px);
  border-right: var(--border);
  background: var(--color-primary-tint);
}

.auth-layout__pitch {
  display: grid;
  gap: var(--space-xxl);

  li {
    display: flex;
    gap: var(--space-md);

    svg {
      color: var(--color-primary);
    }
  }
}

.auth-layout__headline {
  font-size: 2.75rem;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -0.035em;
  text-wrap: balance;
}

.auth-layout__main {
  display: grid;
  place-self: center;
  gap: var(--space-xl);
  width: min(100%, 400px);
  padding: var(--space-xl) var(--space-lg);

  h1 {
    margin-bottom: var(--space-xs);
  }

  a {
    font: var(--font-secondary);
    font-weight: 600;
  }
}

@media (width <= 860px) {
  .auth-layout {
    grid-template: auto 1fr / minmax(0, 1fr);

    .auth-layout__details {
      display: none;
    }
  }

  .auth-layout__brand {
    gap: var(--space-md);
    padding: var(--space-xl) max(var(--space-lg), 50vw - 184px);
    border-right: none;
  }

  .auth-layout__pitch {
    gap: var(--space-md);
  }

  .auth-layout__headline {
    font: var(--font-heading);
    letter-spacing: -0.01em;
  }

  .auth-layout__main {
    align-self: start;
  }
}
