/* The server-rendered first page, placed where the zoomable page will appear. */
.static-page {
  align-items: center;
  justify-content: center;
  margin-top: 56px;
  padding: var(--space-lg);
  & > img {
    max-width: 100%;
    max-height: 100%;
  }
  & > img:not(.checkerboard) {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
  @media (width < 600px) {
    margin-bottom: 13rem;
  }
}

.status-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  min-height: 100dvh;
  padding: var(--space-xl);
  text-align: center;
  & > p {
    max-width: 24rem;
    color: var(--color-text-secondary);
  }
  & > .language-picker {
    position: absolute;
    top: var(--space-sm);
    right: var(--space-sm);
  }
  & > .banner {
    border-radius: var(--radius-control);
  }
}

.article {
  display: grid;
  gap: var(--space-md);
  max-width: var(--size-content);
  margin: 0 auto;
  padding: var(--space-xxl) var(--space-xl);
  & h1 {
    font: var(--font-title);
  }
  & h2 {
    margin-top: var(--space-md);
  }
  & p {
    color: var(--color-text-on-raised);
  }
  & form {
    display: grid;
    gap: var(--space-md);
    max-width: 24rem;
  }
}
